import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

type ToastContent = {
  text: string;
  offersUndo?: boolean;
  /** Set on an error that is not about the focused screen, so that `hideErrorToast` keeps it. */
  outlivesScreen?: boolean;
};
type ToastMessage = ToastContent & { tone: 'success' | 'error' };

export const toastSlice = createSlice({
  name: 'toast',
  initialState: null as ToastMessage | null,
  reducers: {
    showToast: (_state, { payload }: PayloadAction<ToastContent>) => ({
      ...payload,
      tone: 'success' as const,
    }),
    showErrorToast: (_state, { payload }: PayloadAction<ToastContent>) => ({
      ...payload,
      tone: 'error' as const,
    }),
    hideToast: () => null,
    hideErrorToast: state => (state?.tone === 'error' && !state.outlivesScreen ? null : state),
  },
});

export const { showToast, showErrorToast, hideToast, hideErrorToast } = toastSlice.actions;
