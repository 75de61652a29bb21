import { createHash, randomBytes } from 'node:crypto';
import type { SessionUser } from '@roundbook/contract';
import { addMinutes, LIMITS, type Instant, type Language } from '@roundbook/domain';
import { AppError } from './app-error';
import type { Company } from './context';
import { inCompanyTransaction, type CompanyDb } from './database/company-db';
import { COMPANY_JSON, type UnitOfWork } from './unit-of-work';

export interface Session {
  id: string;
  user: SessionUser;
  company: Company;
  active: boolean;
  lastActiveAt: Instant;
  lastSyncAt: Instant | null;
  language: Language | null;
}

// A token starts with its company's id, so that even looking it up happens inside that company.
const TOKEN = /^([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})\.[\w-]{43}$/;

function hashOf(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}

export function companyIdOf(token: string): string {
  const match = TOKEN.exec(token);
  if (!match) throw new AppError('unauthenticated');
  return match[1];
}

/** A session last used at or before this moment has expired. */
function idleCutoff(now: Instant): Instant {
  return addMinutes(now, -LIMITS.sessionIdleHours * 60);
}

export async function openSession(db: CompanyDb, userId: string, now: Instant): Promise<string> {
  const token = `${db.companyId}.${randomBytes(32).toString('base64url')}`;
  await db.table('sessions').insert({ userId, tokenHash: hashOf(token), lastActiveAt: now });
  return token;
}

export async function authenticate(db: CompanyDb, token: string, now: Instant): Promise<Session> {
  const [session] = await db.rows<Session | undefined>(
    `select s.id, s.last_active_at, u.active, y.last_sync_at, y.language, ${COMPANY_JSON} as company,
       json_build_object('id', u.id, 'companyId', u.company_id, 'username', u.username,
         'displayName', u.display_name, 'role', u.role, 'employment', u.employment,
         'mustChangePassword', u.must_change_password) as user
     from sessions s
     join users u on (u.company_id, u.id) = (s.company_id, s.user_id)
     join companies c on c.id = s.company_id
     left join user_syncs y on (y.company_id, y.user_id) = (s.company_id, s.user_id)
     where s.company_id = :companyId and s.token_hash = :tokenHash`,
    { tokenHash: hashOf(token) },
  );
  if (session?.active === false) throw new AppError('userDeactivated');
  if (!session || session.lastActiveAt <= idleCutoff(now)) throw new AppError('unauthenticated');
  return session;
}

/** Those of the sessions that would still pass `authenticate`, with their users' present roles. */
export function liveSessions(
  db: CompanyDb,
  ids: string[],
  now: Instant,
): Promise<{ id: string; role: SessionUser['role'] }[]> {
  return db.rows(
    `select s.id, u.role from sessions s join users u on (u.company_id, u.id) = (s.company_id, s.user_id)
     where s.company_id = :companyId and s.id = any(:ids) and u.active and s.last_active_at > :cutoff`,
    { ids, cutoff: idleCutoff(now) },
  );
}

/** At most once a minute, and outside the request's transaction, so that a user's requests never queue. */
export function noteRequest(
  { services, now, afterCommit }: UnitOfWork,
  session: Session,
  { background, language }: { background: boolean; language: Language },
): void {
  const aMinuteAgo = addMinutes(now, -1);
  const prolong = !background && session.lastActiveAt < aMinuteAgo;
  const syncIsNoted =
    session.lastSyncAt !== null && session.lastSyncAt >= aMinuteAgo && session.language === language;
  if (!prolong && syncIsNoted) return;
  afterCommit(() =>
    inCompanyTransaction(
      services.pool,
      session.company.id,
      async (db) =>
        db.write(
          `with prolonged as (
           update sessions set last_active_at = :now where company_id = :companyId and id = :id and :prolong)
         insert into user_syncs (user_id, last_sync_at, language) values (:userId, :now, :language)
         on conflict (company_id, user_id) do update set last_sync_at = :now, language = :language`,
          { id: session.id, userId: session.user.id, now, language, prolong },
        ),
      { reusePlans: true },
    ),
  );
}
