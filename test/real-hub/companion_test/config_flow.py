"""A discovered device that is set up with one form."""

from typing import Any

import probatio
from homeassistant.config_entries import (
    SOURCE_INTEGRATION_DISCOVERY,
    ConfigFlow,
    ConfigFlowResult,
)
from homeassistant.core import HomeAssistant, ServiceCall
from homeassistant.helpers import discovery_flow

from .const import DOMAIN

PAIRING_PIN = "1234"


def register_discovery_service(hass: HomeAssistant) -> None:
    """Register discover_device, which starts a discovery flow for `name`."""

    async def discover_device(call: ServiceCall) -> None:
        context = {"source": SOURCE_INTEGRATION_DISCOVERY}
        discovery_flow.async_create_flow(hass, DOMAIN, context, dict(call.data))

    schema = probatio.Schema({probatio.Required("name"): str})
    hass.services.async_register(DOMAIN, "discover_device", discover_device, schema)


class PairingFlow(ConfigFlow, domain=DOMAIN):
    """Asks for the PIN of a discovered device."""

    device_name: str

    async def async_step_integration_discovery(
        self, discovery_info: dict[str, Any]
    ) -> ConfigFlowResult:
        """Identify the device by its name."""
        self.device_name = discovery_info["name"]
        await self.async_set_unique_id(self.device_name)
        self._abort_if_unique_id_configured()
        self.context["title_placeholders"] = {"name": self.device_name}
        return await self.async_step_pair()

    async def async_step_pair(
        self, user_input: dict[str, Any] | None = None
    ) -> ConfigFlowResult:
        """Show the form until `pin` equals PAIRING_PIN."""
        if user_input is not None and user_input["pin"] == PAIRING_PIN:
            return self.async_create_entry(title=self.device_name, data={})
        return self.async_show_form(
            step_id="pair",
            data_schema=probatio.Schema({probatio.Required("pin"): str}),
            description_placeholders={"name": self.device_name},
            errors=None if user_input is None else {"pin": "invalid_pin"},
        )
