// An OpenID Connect provider at OIDC_ISSUER that approves every request as the same person.
import process from 'node:process';

import { OAuth2Server } from 'oauth2-mock-server';

const issuerUrl = process.env.OIDC_ISSUER;
const bindHost = process.argv[2];

const server = new OAuth2Server();
await server.issuer.keys.generate('RS256');
server.service.on('beforeTokenSigning', (token) => {
  Object.assign(token.payload, {
    sub: 'social-1',
    email: 'social@example.com',
    email_verified: true,
  });
});
server.issuer.url = issuerUrl;
await server.start(Number(new URL(issuerUrl).port), bindHost);
