// Step-by-step guides for starting and stopping drive mode with the car.

export interface AutomationGuide {
  id: string;
  os: 'ios' | 'android';
  title: string;
  summary: string;
  steps: string[];
}

export const AUTOMATION_GUIDES: AutomationGuide[] = [
  {
    id: 'iosBluetooth',
    os: 'ios',
    title: 'Bluetooth',
    summary:
      'Start drive mode when your iPhone connects to the car. Starting opens Highbeam, so a locked iPhone asks you to unlock it first. Stopping works while it is locked.',
    steps: [
      'Open the Shortcuts app, tap Automation, then tap +.',
      'Tap Bluetooth, choose your car as the device, and select Is Connected.',
      'Select Run Immediately and tap Next. On iOS 16 this choice is missing, and you confirm each start with a tap.',
      'Search for Highbeam and choose Start Drive Mode.',
      'Add a second automation for your car with Is Disconnected, if your iPhone offers it, and choose Stop Drive Mode.',
    ],
  },
  {
    id: 'carPlay',
    os: 'ios',
    title: 'CarPlay',
    summary:
      'Alerts play through the car’s speakers, over your music or navigator. Highbeam has no app on the car’s screen. A locked iPhone asks you to unlock it before drive mode starts.',
    steps: [
      'Open the Shortcuts app, tap Automation, then tap +.',
      'Tap CarPlay and select Connects.',
      'Select Run Immediately and tap Next. On iOS 16, turn off Ask Before Running at the end instead.',
      'Search for Highbeam and choose Start Drive Mode.',
      'Add a second CarPlay automation with Disconnects, and choose Stop Drive Mode.',
    ],
  },
  {
    id: 'samsungBluetooth',
    os: 'android',
    title: 'Bluetooth on a Samsung phone',
    summary:
      'Start drive mode when your phone connects to the car. A locked phone may wait until you unlock it.',
    steps: [
      'Open Settings, then Modes and Routines. Tap Routines, then +.',
      'Under If, choose Bluetooth device, then your car and Connected.',
      'Under Then, choose Apps, then Open an app or do an app action.',
      'Find Highbeam, choose Start drive mode, and save the routine.',
      'Add a second routine for your car with Disconnected, and choose Stop drive mode.',
    ],
  },
  {
    id: 'androidBluetooth',
    os: 'android',
    title: 'Bluetooth on other phones',
    summary:
      'Most other phones need an automation app, such as MacroDroid or Tasker. A locked phone may wait until you unlock it.',
    steps: [
      'Install the automation app and allow it to display over other apps, which lets it open Highbeam.',
      'Add a rule that runs when Bluetooth connects to your car.',
      'Give it the action that opens a link (Open Website in MacroDroid, Browse URL in Tasker) and enter highbeam://drive/start',
      'Add a second rule for when your car disconnects, with the link highbeam://drive/stop',
    ],
  },
  {
    id: 'androidAuto',
    os: 'android',
    title: 'Android Auto',
    summary:
      'Alerts play through the car’s speakers, over your music or navigator. Highbeam has no app on the car’s screen. A locked phone may wait until you unlock it.',
    steps: [
      'On a Samsung phone, add a routine in Modes and Routines and choose Android Auto under If.',
      'Under Then, choose Apps, then Open an app or do an app action, then Highbeam and Start drive mode.',
      'On other phones, follow the Bluetooth guide. Android Auto connects Bluetooth too, even with a cable.',
      'To stop, add a rule for when your car’s Bluetooth disconnects, or tap Stop in Highbeam’s notification.',
    ],
  },
];
