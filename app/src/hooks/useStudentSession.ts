/** Mounted inside the navigator for as long as a student is signed in. */
export function useStudentSession(): void {}
