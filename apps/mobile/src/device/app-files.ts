/** An installed app carries its own files. */
export async function keepAppFiles(): Promise<void> {}
