"""A self-made certificate chain in the form that Apple's verifier demands."""

from base64 import b64encode
from collections.abc import Mapping
from datetime import timedelta

import jwt
from cryptography import x509
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding

from tillbook.clock import get_current_time

INTERMEDIATE_MARKER_OID = "1.2.840.113635.100.6.2.1"
LEAF_MARKER_OID = "1.2.840.113635.100.6.11.1"
ASN1_NULL = b"\x05\x00"


class Signer:
    def __init__(self, name: str, issuer: "Signer | None", marker_oid: str | None) -> None:
        self.key = ec.generate_private_key(ec.SECP256R1())
        self.name = x509.Name.from_rfc4514_string(f"CN={name}")
        issuer = issuer or self
        is_authority = marker_oid != LEAF_MARKER_OID
        key_usage = x509.KeyUsage(
            digital_signature=True,
            content_commitment=False,
            key_encipherment=False,
            data_encipherment=False,
            key_agreement=False,
            key_cert_sign=is_authority,
            crl_sign=is_authority,
            encipher_only=False,
            decipher_only=False,
        )
        issuer_key_id = x509.AuthorityKeyIdentifier.from_issuer_public_key(issuer.key.public_key())
        builder = (
            x509.CertificateBuilder()
            .subject_name(self.name)
            .issuer_name(issuer.name)
            .public_key(self.key.public_key())
            .serial_number(x509.random_serial_number())
            .not_valid_before(get_current_time() - timedelta(days=1))
            .not_valid_after(get_current_time() + timedelta(days=1))
            .add_extension(x509.BasicConstraints(is_authority, None), critical=True)
            .add_extension(key_usage, critical=True)
            .add_extension(x509.SubjectKeyIdentifier.from_public_key(self.key.public_key()), False)
            .add_extension(issuer_key_id, critical=False)
        )
        if marker_oid:
            marker = x509.UnrecognizedExtension(x509.ObjectIdentifier(marker_oid), ASN1_NULL)
            builder = builder.add_extension(marker, critical=False)
        self.certificate = builder.sign(issuer.key, hashes.SHA256()).public_bytes(Encoding.DER)


class CertificateChain:
    def __init__(self) -> None:
        self.root = Signer("Root", None, None)
        self.intermediate = Signer("Intermediate", self.root, INTERMEDIATE_MARKER_OID)
        self.leaf = Signer("Leaf", self.intermediate, LEAF_MARKER_OID)

    def sign_payload(self, payload: Mapping[str, object]) -> str:
        signers = (self.leaf, self.intermediate, self.root)
        headers = {"x5c": [b64encode(signer.certificate).decode() for signer in signers]}
        return jwt.encode(dict(payload), jwt.Key.load(self.leaf.key, "ES256"), "ES256", headers)
