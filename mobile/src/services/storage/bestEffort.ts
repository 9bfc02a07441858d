/** For a write that only spares a later fetch or a harmless repeat: a full phone must still work. */
export async function bestEffort(write: Promise<unknown>): Promise<void> {
  await write.catch(() => undefined);
}
