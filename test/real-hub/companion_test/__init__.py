"""Services for test situations that the hub's own API cannot create."""

from homeassistant.config_entries import ConfigEntry
from homeassistant.core import HomeAssistant, ServiceCall
from homeassistant.exceptions import ServiceValidationError
from homeassistant.helpers import config_validation as cv
from homeassistant.helpers.typing import ConfigType

from .config_flow import register_discovery_service
from .const import DOMAIN
from .passwords import register_password_service
from .reset import remove_test_data
from .speech import add_speech_engine
from .states import StateChangeEmitter, register_past_states_service

CONFIG_SCHEMA = cv.empty_config_schema(DOMAIN)


async def async_setup(hass: HomeAssistant, config: ConfigType) -> bool:
    """Register the services and the speech-to-text entity."""
    register_discovery_service(hass)
    register_password_service(hass)
    register_past_states_service(hass)
    emitter = StateChangeEmitter(hass)
    emitter.register_services()
    speech_engine = await add_speech_engine(hass)

    async def reset(call: ServiceCall) -> None:
        emitter.stop()
        speech_engine.sentences.clear()
        await remove_test_data(hass)

    async def reject_code(call: ServiceCall) -> None:
        """Fail the calling action: a template lock cannot raise an error itself."""
        raise ServiceValidationError("Invalid code")

    hass.services.async_register(DOMAIN, "reset", reset)
    hass.services.async_register(DOMAIN, "reject_code", reject_code)
    return True


async def async_setup_entry(hass: HomeAssistant, entry: ConfigEntry) -> bool:
    """Load a paired device, which has no entities."""
    return True


async def async_unload_entry(hass: HomeAssistant, entry: ConfigEntry) -> bool:
    """Unload a paired device."""
    return True
