// Codegen specification of the app's own TurboModule. Codegen requires the
// `Native` prefix in the file name and the interface name `Spec`.

import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

export type DeviceInfo = {
  serverUrl: string;
  appVersion: string;
  /** ISO 3166 code of the phone's region setting; empty when unset. */
  regionCode: string;
  /** BCP 47 tag of the user's first preferred language. */
  languageTag: string;
};

export interface Spec extends TurboModule {
  getDeviceInfo(): DeviceInfo;
  createUuid(): string;
  areLocationServicesEnabled(): Promise<boolean>;
  setKeepAwake(isEnabled: boolean): void;

  /** Rejects when the system refuses, as it does during a phone call. */
  acquireAudio(): Promise<void>;
  releaseAudio(): Promise<void>;
  /** Plays a bundled WAV file. Resolves once it is no longer playing. */
  playSound(resourceName: string): Promise<void>;
  stopSound(): void;

  /** Returns the link received so far, if any. Later links go to `onUrlOpened`. */
  takeLaunchUrl(): Promise<string | null>;
  readonly onUrlOpened: CodegenTypes.EventEmitter<string>;

  /** Writes a `StoredSnapshot` to shared storage and to the Live Activity. */
  saveWidgetSnapshot(json: string): void;
  /** Removes the stored snapshot and ends the Live Activity. */
  clearWidgetSnapshot(): void;
  /** Redraws the widgets from shared storage. */
  reloadWidgets(): void;
}

export const HighbeamDevice =
  TurboModuleRegistry.getEnforcing<Spec>('HighbeamDevice');
