import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: '../server/openapi.json',
  output: 'src/api/generated',
  plugins: [
    '@hey-api/typescript',
    { name: 'zod', dates: { offset: true }, requests: false, responses: true },
  ],
});
