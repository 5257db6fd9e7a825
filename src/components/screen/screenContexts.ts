import { createContext, type ReactNode } from 'react';

/** An element that every `Screen` renders under its header, such as the offline banner. */
export const ScreenBannerContext = createContext<ReactNode>(null);

/** The bottom padding that keeps scrolled content clear of the home indicator and floating button. */
export const ContentBottomPaddingContext = createContext(0);
