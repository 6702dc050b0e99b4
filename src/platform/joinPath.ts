/**
 * Appends one file or directory name to `directory`. Names arrive from backups and from other
 * devices, so one that would leave `directory` is refused.
 */
export function joinPath(directory: string, name: string): string {
  if (name === '' || name === '.' || name === '..' || /[/\\]/.test(name)) {
    throw new Error('name must be a single path segment');
  }
  return `${directory}/${name}`;
}
