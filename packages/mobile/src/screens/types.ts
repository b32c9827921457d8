// The screens of the one stack, and the parameters that each takes.

import type {
  CameraTarget,
  LatLng,
  ModerationCamera,
  Place,
} from '@highbeam/shared';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Destination, OwnReport } from '../services/types';

export type StackParams = {
  Onboarding: undefined;
  Map: undefined;
  Speedometer: undefined;
  Search: undefined;
  PlaceDetail: { place: Place };
  CameraDetail: { cameraId: string };
  ReportProblem: { camera: CameraTarget };
  EventDetail: { eventId: string };
  RoutePreview: { destination: Destination };
  /** The position, heading and time of the tap that began the report. */
  Report: { position: LatLng; headingDeg: number | null; seenAtMs: number };
  EditReport: { report: OwnReport };
  MyReports: undefined;
  Settings: undefined;
  AlertCategories: undefined;
  CountryPicker: undefined;
  CountryRules: undefined;
  Invite: undefined;
  AutomationGuides: undefined;
  About: undefined;
  SignIn: { hasSessionExpired?: boolean } | undefined;
  SignUp: undefined;
  ResetPassword: { email: string };
  ModerationQueue: undefined;
  ModerationReview: { camera: ModerationCamera };
};

export type ScreenProps<Name extends keyof StackParams> =
  NativeStackScreenProps<StackParams, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation types useNavigation() through this namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging requires an interface.
    interface RootParamList extends StackParams {}
  }
}
