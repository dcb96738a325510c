"""Faster logins: every test signs in, and the hub's bcrypt cost dominates it."""

import base64

import bcrypt
import probatio
from homeassistant.auth.providers.homeassistant import async_get_provider
from homeassistant.core import HomeAssistant, ServiceCall

from .const import DOMAIN

MIN_BCRYPT_ROUNDS = 4

CREDENTIALS_SCHEMA = probatio.Schema(
    {probatio.Required("username"): str, probatio.Required("password"): str}
)


def register_password_service(hass: HomeAssistant) -> None:
    """Register rehash_password, which stores `password` with the minimum cost."""

    async def rehash_password(call: ServiceCall) -> None:
        data = async_get_provider(hass).data
        user = next(u for u in data.users if u["username"] == call.data["username"])
        salt = bcrypt.gensalt(MIN_BCRYPT_ROUNDS)
        password_hash = bcrypt.hashpw(call.data["password"].encode(), salt)
        user["password"] = base64.b64encode(password_hash).decode()
        await data.async_save()

    hass.services.async_register(
        DOMAIN, "rehash_password", rehash_password, CREDENTIALS_SCHEMA
    )
