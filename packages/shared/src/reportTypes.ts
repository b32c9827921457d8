// The nine things that drivers report, and the states of a camera.

export const CAMERA_TYPES = [
  'fixed',
  'mobile',
  'redlight',
  'average',
  'radar',
] as const;
export const EVENT_TYPES = ['police', 'traffic', 'crash', 'hazard'] as const;
export const REPORT_TYPES = [...CAMERA_TYPES, ...EVENT_TYPES] as const;
export const CAMERA_STATUSES = ['pending', 'active', 'hidden'] as const;
export const TARGET_KINDS = ['camera', 'event'] as const;
export const PROBLEM_KINDS = [
  'gone',
  'wrong_position',
  'wrong_limit',
  'both_directions',
] as const;

export type CameraType = (typeof CAMERA_TYPES)[number];
export type EventType = (typeof EVENT_TYPES)[number];
export type ReportType = CameraType | EventType;
export type CameraStatus = (typeof CAMERA_STATUSES)[number];
export type TargetKind = (typeof TARGET_KINDS)[number];
export type ProblemKind = (typeof PROBLEM_KINDS)[number];
export type VoteValue = 1 | -1;

export function isCameraType(type: ReportType): type is CameraType {
  return CAMERA_TYPES.some(cameraType => cameraType === type);
}
