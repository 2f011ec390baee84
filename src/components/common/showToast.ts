import { toast } from 'burnt';

// On iOS the toast covers the header's buttons.
const DURATION_SEC = 3;

/** Android's toast displays a title only, so `message` must be one short sentence. */
export function showToast(message: string): void {
  void toast({ title: message, preset: 'none', duration: DURATION_SEC });
}
