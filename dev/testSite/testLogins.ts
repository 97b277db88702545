export interface TestLogin {
    username: string;
    password: string;
}

export const TEST_LOGINS: TestLogin[] = [
    { username: 'alice', password: 'alice-password' },
    { username: 'bob', password: 'bob-password' },
];
