export type Confirmation = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  /** Defaults to true. */
  isDestructive?: boolean;
};

export type DialogService = {
  /** Resolves to false when the viewer cancels or dismisses the dialog. */
  requestConfirmation(confirmation: Confirmation): Promise<boolean>;
  /** Applies `theme` to system dialogs, the keyboard and the tab bar. */
  setSystemTheme(theme: 'dark' | 'light'): void;
};
