import type { ReactElement, ReactNode } from 'react';
import { BrandScreen, Stack } from '../../components';
import { useLanguageToggle } from '../Auth/useLanguageChange';
import { ProfileCard } from '../Settings/ProfileCard';
import { SignOutButton } from '../Settings/SignOutButton';

interface OnboardingLayoutProps {
  title: string;
  subtitle: string;
  children: ReactNode;
}

/** The only screen of a user without a workshop, so it also leads to their account. */
export function OnboardingLayout({ children, ...headings }: OnboardingLayoutProps): ReactElement {
  const languageToggle = useLanguageToggle();
  return (
    <BrandScreen {...headings} cornerAction={languageToggle}>
      {children}
      <Stack flex justify="flex-end">
        <ProfileCard />
        <SignOutButton />
      </Stack>
    </BrandScreen>
  );
}
