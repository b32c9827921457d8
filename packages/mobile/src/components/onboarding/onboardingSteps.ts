// The onboarding steps, in order.

import type { PermissionKind, PermissionStatus } from '../../platform/types';
import {
  BatteryMediumIcon,
  BellIcon,
  LockIcon,
  NavigationIcon,
  VolumeIcon,
  type IconComponent,
} from '../common/icons';

export interface OnboardingStep {
  icon: IconComponent;
  title: string;
  message: string;
  acceptLabel: string;
  /** The permission that accepting requests. Such a step can be skipped. */
  permission?: PermissionKind;
}

export const ONBOARDING_STEPS: OnboardingStep[] = [
  {
    icon: VolumeIcon,
    title: 'Welcome to Highbeam',
    message:
      'Start drive mode and hear about speed cameras, police and hazards ahead: once, in time, and only in your direction. You need no account and no route.',
    acceptLabel: 'Get started',
  },
  {
    icon: BatteryMediumIcon,
    title: 'Mind the battery',
    message:
      'Drive mode follows your location every second, which can drain the battery quickly. Charge your phone on long trips. With drive mode off, nothing runs in the background.',
    acceptLabel: 'Continue',
  },
  {
    icon: NavigationIcon,
    title: 'Know what’s ahead',
    message:
      'Highbeam needs your precise location to tell which cameras concern you. Alerts are worked out on your phone, and your journeys are never stored.',
    acceptLabel: 'Allow location',
    permission: 'location',
  },
  {
    icon: LockIcon,
    title: 'Alerts with the phone locked',
    message:
      'Allow location all the time to hear alerts with the screen off or behind another navigator. Highbeam uses it only while drive mode is on.',
    acceptLabel: 'Allow all the time',
    permission: 'backgroundLocation',
  },
  {
    icon: BellIcon,
    title: 'See alerts at a glance',
    message:
      'Notifications show each alert on the lock screen and over other apps. Without them, alerts are still spoken.',
    acceptLabel: 'Allow notifications',
    permission: 'notifications',
  },
];

/** Skips "all the time" without location, since the system would refuse it. */
export function findNextStep(
  currentStep: OnboardingStep,
  status: PermissionStatus
): OnboardingStep | undefined {
  return ONBOARDING_STEPS.slice(ONBOARDING_STEPS.indexOf(currentStep) + 1).find(
    step =>
      step.permission !== 'backgroundLocation' || status.location === 'granted'
  );
}
