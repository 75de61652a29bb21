export const shell = {
  signIn: {
    title: 'Sign in',
    hint: 'Use the details that your company gave you.',
    expired: 'Your session has ended. Sign in again: the work saved on this device is kept.',
    companyCode: 'Company code',
    username: 'Username',
    password: 'Password',
    noAccount: 'No account, or forgotten your password?',
    contact: 'Contact your company',
    headline: 'Every round,\nfrom first call to final report.',
    pitch: 'Plan the day, follow it live and bill it to the cent, with or without a signal.',
  },
  password: {
    title: 'Change password',
    firstTitle: 'Choose your password',
    firstHint: 'Welcome, {{name}}. Replace the password that you were given with one that only you know.',
    current: 'Current password',
    new: 'New password',
    rule: 'At least {{length}} characters.',
    otherDevices: 'Changing it signs you out on your other devices.',
    changed: 'Password changed',
  },
  signOut: {
    action: 'Sign out',
    offlineTitle: 'Sign out with no signal?',
    offline: 'You will need a signal to sign in again and see your work.',
    pendingTitle: 'Sign out with unsent work?',
    pending_one:
      '{{count}} change has not reached the server. It stays on this device, and is sent when you next sign in here.',
    pending_other:
      '{{count}} changes have not reached the server. They stay on this device, and are sent when you next sign in here.',
  },
  more: {
    title: 'More',
    language: 'Language',
    passwordHint: 'Signs out your other devices',
    version: 'Roundbook {{version}}',
  },
  groups: {
    work: 'My work',
    dispatch: 'Dispatch',
    planning: 'Planning',
    management: 'Management',
    account: 'Account',
  },
  menu: 'Main menu',
  notFound: {
    title: 'Page not found',
    heading: 'There is nothing at this address',
    hint: 'The link may be out of date, or meant for another role.',
    action: 'Back to the start',
  },
};
