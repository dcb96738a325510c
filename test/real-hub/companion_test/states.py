"""Services that write states in the past, or at a fixed rate."""

import asyncio
import itertools

import probatio
from homeassistant.core import HomeAssistant, ServiceCall
from homeassistant.helpers import config_validation as cv

from .const import DOMAIN

MAX_CHANGES_PER_SECOND = 1000
MAX_DURATION_SECONDS = 600

PAST_STATES_SCHEMA = probatio.Schema(
    {
        probatio.Required("entity_id"): cv.entity_id,
        probatio.Required("attributes"): dict,
        probatio.Required("states"): [
            {
                probatio.Required("state"): str,
                probatio.Required("timestamp"): probatio.Coerce(float),
            }
        ],
    }
)

STATE_CHANGES_SCHEMA = probatio.Schema(
    {
        probatio.Required("entity_ids"): probatio.All(
            cv.entity_ids, probatio.Length(min=1)
        ),
        probatio.Required("changes_per_second"): probatio.All(
            int, probatio.Range(min=1, max=MAX_CHANGES_PER_SECOND)
        ),
        probatio.Required("duration_seconds"): probatio.All(
            int, probatio.Range(min=1, max=MAX_DURATION_SECONDS)
        ),
    }
)


def register_past_states_service(hass: HomeAssistant) -> None:
    """Register set_past_states. Each `timestamp` is in seconds since the epoch."""

    async def set_past_states(call: ServiceCall) -> None:
        for row in sorted(call.data["states"], key=lambda row: row["timestamp"]):
            hass.states.async_set(
                call.data["entity_id"],
                row["state"],
                call.data["attributes"],
                timestamp=row["timestamp"],
            )

    hass.services.async_register(
        DOMAIN, "set_past_states", set_past_states, PAST_STATES_SCHEMA
    )


class StateChangeEmitter:
    """Changes the states of entities round-robin, one run at a time."""

    def __init__(self, hass: HomeAssistant) -> None:
        """Create an idle emitter."""
        self._hass = hass
        self._task: asyncio.Task[None] | None = None
        # A repeated value would fire no state_changed event.
        self._values = itertools.count(1)

    def register_services(self) -> None:
        """Register start_state_changes and stop_state_changes."""

        async def start_state_changes(call: ServiceCall) -> None:
            self.stop()
            self._task = self._hass.async_create_background_task(
                self._emit_changes(**call.data), "state changes"
            )

        async def stop_state_changes(call: ServiceCall) -> None:
            self.stop()

        register = self._hass.services.async_register
        register(
            DOMAIN, "start_state_changes", start_state_changes, STATE_CHANGES_SCHEMA
        )
        register(DOMAIN, "stop_state_changes", stop_state_changes)

    def stop(self) -> None:
        """Cancel the current run, if there is one."""
        if self._task is not None:
            self._task.cancel()

    async def _emit_changes(
        self, entity_ids: list[str], changes_per_second: int, duration_seconds: int
    ) -> None:
        loop = self._hass.loop
        start_time = loop.time()
        for index in range(changes_per_second * duration_seconds):
            # An absolute schedule keeps the rate when one iteration is late.
            await asyncio.sleep(start_time + index / changes_per_second - loop.time())
            entity_id = entity_ids[index % len(entity_ids)]
            previous = self._hass.states.get(entity_id)
            attributes = previous.attributes if previous else None
            self._hass.states.async_set(entity_id, str(next(self._values)), attributes)
