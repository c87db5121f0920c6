import logging
from email.message import EmailMessage

import aiosmtplib

from wickline.core.settings import get_settings

logger = logging.getLogger(__name__)

SMTP_TIMEOUT_SECONDS = 15


async def send_mail(*, recipient: str, subject: str, body: str) -> None:
    """Send a plain-text message. A failure is logged, since no request waits for the result."""
    settings = get_settings()
    message = EmailMessage()
    message["From"] = settings.mail_sender
    message["To"] = recipient
    message["Subject"] = subject
    message.set_content(body)
    try:
        await aiosmtplib.send(
            message,
            hostname=settings.smtp_host,
            port=settings.smtp_port,
            start_tls=settings.smtp_start_tls,
            username=settings.smtp_username,
            password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
            timeout=SMTP_TIMEOUT_SECONDS,
        )
    except aiosmtplib.SMTPException as error:
        logger.error("Could not send mail through %s: %s", settings.smtp_host, type(error).__name__)
