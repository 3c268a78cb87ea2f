import type { KeyId } from '../../app/answers';
import type { LogNotation } from '../../database/vocabulary';

export interface HardwareKeyboardProps {
  notation: LogNotation;
  onKey: (key: KeyId) => void;
  onSubmit: () => void;
}
