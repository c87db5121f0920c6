/** A JSON client for arranging and checking state. Any status other than 2xx throws. */
export class HttpClient {
  constructor(
    private readonly baseUrl: string,
    private readonly accessToken?: string,
  ) {}

  get<Result>(path: string): Promise<Result> {
    return this.send('GET', path);
  }

  post<Result>(path: string, body: unknown = {}): Promise<Result> {
    return this.send('POST', path, body);
  }

  put<Result>(path: string, body: unknown = {}): Promise<Result> {
    return this.send('PUT', path, body);
  }

  delete(path: string): Promise<void> {
    return this.send('DELETE', path);
  }

  private async send<Result>(method: string, path: string, body?: unknown): Promise<Result> {
    const response = await fetch(this.baseUrl + path, {
      method,
      headers: {
        'Content-Type': 'application/json',
        // An idle connection that the server has just closed would fail the next request.
        Connection: 'close',
        ...(this.accessToken && { Authorization: `Bearer ${this.accessToken}` }),
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    }
    return text ? JSON.parse(text) : (undefined as Result);
  }
}
