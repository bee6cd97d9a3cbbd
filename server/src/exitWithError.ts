/** Operators get the message alone: a stack trace would hide what they have to change. */
export function exitWithError(error: Error): never {
  console.error(error.message);
  process.exit(1);
}
