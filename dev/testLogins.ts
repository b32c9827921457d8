// Accounts that the dev seed creates and the simulator offers. Browser-safe.

export interface TestLogin {
  nickname: string;
  email: string;
  password: string;
  isModerator: boolean;
}

function createTestLogin(nickname: string, isModerator: boolean): TestLogin {
  return {
    nickname,
    email: `${nickname.toLowerCase()}@example.com`,
    password: 'practice-drive',
    isModerator,
  };
}

export const CONTRIBUTOR_LOGINS = ['Commuter', 'Courier', 'Trucker'].map(
  nickname => createTestLogin(nickname, false)
);
export const MODERATOR_LOGIN = createTestLogin('Moderator', true);
export const TEST_LOGINS = [...CONTRIBUTOR_LOGINS, MODERATOR_LOGIN];
