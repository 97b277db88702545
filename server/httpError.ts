/** A refusal whose `code` and `message` are sent to the client. Neither may contain a token or a payload. */
export class HttpError extends Error {
    readonly statusCode: number;
    readonly code: string;

    constructor(statusCode: number, code: string, message: string) {
        super(message);
        this.statusCode = statusCode;
        this.code = code;
    }
}
