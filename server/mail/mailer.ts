import { createTransport } from 'nodemailer';

export interface Mail {
    to: string;
    subject: string;
    text: string;
}

export interface Mailer {
    send: (mail: Mail) => Promise<unknown>;
}

/** Short enough for the app to hear of a failure before its own 30 s are up. */
const STEP_TIMEOUT_MS = 8000;

export const createSmtpMailer = (url: string, from: string): Mailer => {
    const transport = createTransport({
        url,
        connectionTimeout: STEP_TIMEOUT_MS,
        greetingTimeout: STEP_TIMEOUT_MS,
        socketTimeout: STEP_TIMEOUT_MS,
    });
    return { send: (mail) => transport.sendMail({ ...mail, from }) };
};
