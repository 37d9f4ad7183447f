import smtplib
import ssl
from datetime import UTC, datetime, timedelta
from email.message import EmailMessage

import pytest
from aiosmtpd.controller import Controller
from aiosmtpd.handlers import Sink
from aiosmtpd.smtp import AuthResult
from cryptography import x509
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat

from roundbook.tasks.mail import transmit_message
from tests.support.services import find_free_port


@pytest.fixture
def message():
    message = EmailMessage()
    message["From"] = "roundbook@example.com"
    message["To"] = "sam@example.com"
    return message


@pytest.fixture(scope="module")
def certificate_path(tmp_path_factory):
    path = tmp_path_factory.mktemp("tls") / "localhost.pem"
    key = ec.generate_private_key(ec.SECP256R1())
    name = x509.Name.from_rfc4514_string("CN=localhost")
    now = datetime.now(UTC)
    certificate = (
        x509.CertificateBuilder(name, name, key.public_key(), x509.random_serial_number())
        .not_valid_before(now - timedelta(days=1))
        .not_valid_after(now + timedelta(days=1))
        .add_extension(x509.SubjectAlternativeName([x509.DNSName("localhost")]), critical=False)
        .sign(key, hashes.SHA256())
    )
    key_pem = key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption())
    path.write_bytes(certificate.public_bytes(Encoding.PEM) + key_pem)
    return path


@pytest.fixture
def passwords():
    return []


@pytest.fixture(params=["smtp", "smtps"])
def tls_server_url(request, certificate_path, passwords):
    """A server with STARTTLS or implicit TLS that records the passwords it is given."""

    def record_login(_server, _session, _envelope, _mechanism, login):
        passwords.append(login.password.decode())
        return AuthResult(success=True)

    context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    context.load_cert_chain(certificate_path)
    context_option = "ssl_context" if request.param == "smtps" else "tls_context"
    controller = Controller(
        Sink(),
        hostname="127.0.0.1",
        port=find_free_port(),
        authenticator=record_login,
        auth_require_tls=False,
        **{context_option: context},
    )
    controller.start()
    yield f"{request.param}://user:p%40ss@localhost:{controller.port}"
    controller.stop()


def test_login_over_tls_uses_the_decoded_password(
    message, tls_server_url, passwords, certificate_path, monkeypatch
):
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))

    refused_recipients = transmit_message(message, tls_server_url)

    assert (passwords, refused_recipients) == (["p@ss"], [])


def test_untrusted_certificate_is_refused(message, tls_server_url):
    with pytest.raises(ssl.SSLCertVerificationError):
        transmit_message(message, tls_server_url)


def test_password_is_not_sent_to_a_server_without_tls(message, mailbox):
    with pytest.raises(smtplib.SMTPNotSupportedError, match="STARTTLS"):
        transmit_message(message, mailbox.url.replace("://", "://user:password@"))
