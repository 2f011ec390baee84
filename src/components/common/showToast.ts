import { toast } from 'burnt';

/** Android's toast displays a title only, so `message` must be one short sentence. */
export function showToast(message: string): void {
  void toast({ title: message, preset: 'none' });
}
