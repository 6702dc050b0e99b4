import { DomainError } from '../domain/errors';

export function assertFileSize(size: number, maximumSize = Infinity): void {
  if (size > maximumSize) {
    throw new DomainError('fileTooLarge', { megabytes: Math.round(maximumSize / 2 ** 20) });
  }
}
