/** SQL for the names, in alphabetical order, of the skills in an array column of the table `r`. */
export function skillNames(column: string): string {
  return `array(select k.name from skills k
    where k.company_id = r.company_id and k.id = any (r.${column}) order by fold(k.name))`;
}
