import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const toastSlice = createSlice({
  name: 'toast',
  initialState: { message: '', serial: 0 },
  reducers: {
    toast: (state, { payload }: PayloadAction<string>) => ({
      message: payload,
      serial: state.serial + 1,
    }),
    toastDismissed(state) {
      state.message = '';
    },
  },
});

export const { toast, toastDismissed } = toastSlice.actions;
