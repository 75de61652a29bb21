import { createApi, type Api, type SessionCompany, type SessionUser } from '@roundbook/contract';

export const TEST_PASSWORD = 'correct horse battery';

export interface Login {
  companyCode: string;
  username: string;
  password: string;
}

/** Someone signed in. */
export interface Person extends SessionUser {
  api: Api;
  token: string;
  company: SessionCompany;
  login: Login;
  serverUrl: string;
}

export function apiAt(serverUrl: string, token?: string, extraHeaders: Record<string, string> = {}): Api {
  return createApi(async ({ endpoint, url, headers, body, signal }) => {
    const reply = await fetch(serverUrl + url, {
      method: endpoint.method,
      headers: { ...headers, ...(token && { authorization: `Bearer ${token}` }), ...extraHeaders },
      body: body as BodyInit | undefined,
      signal,
    });
    return {
      status: reply.status,
      header: (name) => reply.headers.get(name),
      body: new Uint8Array(await reply.arrayBuffer()),
    };
  });
}

/** Signs in, and replaces an issued password with `TEST_PASSWORD`. */
export async function signIn(serverUrl: string, login: Login): Promise<Person> {
  const { token, user, company } = await apiAt(serverUrl).signIn({ body: login });
  const api = apiAt(serverUrl, token);
  const password = user.mustChangePassword ? TEST_PASSWORD : login.password;
  if (user.mustChangePassword)
    await api.changePassword({ body: { currentPassword: login.password, newPassword: password } });
  return {
    ...user,
    mustChangePassword: false,
    api,
    token,
    company,
    serverUrl,
    login: { ...login, password },
  };
}
