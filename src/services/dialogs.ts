export type Confirmation = {
  title: string;
  message: string;
  /** Label of the destructive button. */
  confirmLabel: string;
  cancelLabel: string;
};

export type DialogService = {
  /** Resolves to false when the viewer cancels or dismisses the dialog. */
  requestConfirmation(confirmation: Confirmation): Promise<boolean>;
  /** Applies `theme` to system dialogs, the keyboard and the tab bar. */
  setSystemTheme(theme: 'dark' | 'light'): void;
};
