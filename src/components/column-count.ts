/** Uses as few rows as `maxColumnCount` allows, and fills them evenly: 6 items in 5 give 3. */
export function getBalancedColumnCount(itemCount: number, maxColumnCount: number): number {
  const rowCount = Math.ceil(itemCount / maxColumnCount);
  return Math.ceil(itemCount / rowCount);
}
