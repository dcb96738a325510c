"""Removal of the data that a test leaves in the hub."""

from homeassistant.components.frontend.storage import (
    async_system_store,
    async_user_store,
)
from homeassistant.core import HomeAssistant

from .const import DOMAIN


async def remove_test_data(hass: HomeAssistant) -> None:
    """Remove registrations, discoveries, frontend data and notifications."""
    for domain in ("mobile_app", DOMAIN):
        for entry in hass.config_entries.async_entries(domain):
            await hass.config_entries.async_remove(entry.entry_id)

    for flow in hass.config_entries.flow.async_progress_by_handler(DOMAIN):
        hass.config_entries.flow.async_abort(flow["flow_id"])

    stores = [await async_system_store(hass)]
    for user in await hass.auth.async_get_users():
        stores.append(await async_user_store(hass, user.id))
    for store in stores:
        # A store cannot delete a key, but clients read None for an unset one.
        for key in [key for key, value in store.data.items() if value is not None]:
            await store.async_set_item(key, None)

    await hass.services.async_call(
        "persistent_notification", "dismiss_all", blocking=True
    )
