/** A login with its password. It exists only in local variables and component state. */
export interface LoginCredentials {
    origin: string;
    username: string;
    password: string;
}
