export function serverUrl(): string {
  return window.location.origin;
}

export function hasMapsKey(): boolean {
  return false;
}
