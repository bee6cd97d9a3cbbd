/** Joins the details that are present into one line, such as "Student · JEE · Pune". */
export function joinDetails(...details: (string | null | undefined | false)[]): string {
  return details.filter(Boolean).join(' · ');
}
