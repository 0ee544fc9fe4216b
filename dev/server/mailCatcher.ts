import { noop } from 'es-toolkit';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import type { Mail } from '@server/mail/mailer';

/** An SMTP server on a free local port that hands each mail over and delivers none. */
export const startMailCatcher = async (onMail: (mail: Mail) => void) => {
    const smtp = new SMTPServer({
        disabledCommands: ['AUTH', 'STARTTLS'],
        disableReverseLookup: true,
        closeTimeout: 1,
        onData: (stream, { envelope }, done) => {
            text(stream)
                .then((raw) => PostalMime.parse(raw))
                .then((mail) => {
                    const to = envelope.rcptTo.map(({ address }) => address).join();
                    onMail({ to, subject: mail.subject ?? '', text: mail.text?.trim() ?? '' });
                    done();
                }, done);
        },
    });
    // A sender that hangs up is reported as an error.
    smtp.on('error', noop);
    await once(smtp.listen(0, '127.0.0.1'), 'listening');

    return {
        url: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
        close: () => new Promise<void>((resolve) => smtp.close(resolve)),
    };
};
