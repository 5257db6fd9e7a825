import type { ListenerEffectAPI, TypedStartListening } from '@reduxjs/toolkit';
import type { AppServices } from '../services/types';
import type { AppDispatch, RootState } from './store';

export type StartListening = TypedStartListening<RootState, AppDispatch, AppServices>;
export type AppListenerApi = ListenerEffectAPI<RootState, AppDispatch, AppServices>;
