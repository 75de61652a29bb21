const UNATTENDED_AFTER_MS = 60_000;

let lastActiveAt = Date.now();

export function noteActivity(): void {
  lastActiveAt = Date.now();
}

export function isUnattended(): boolean {
  return Date.now() - lastActiveAt > UNATTENDED_AFTER_MS;
}
