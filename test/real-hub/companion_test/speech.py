"""A speech-to-text entity that recognises registered audio by its bytes."""

import base64
from collections.abc import AsyncIterable

import probatio
from homeassistant.components import stt
from homeassistant.core import HomeAssistant, ServiceCall

from .const import DOMAIN

UTTERANCE_SCHEMA = probatio.Schema(
    {probatio.Required("audio_base64"): str, probatio.Required("sentence"): str}
)


class SpeechEngine(stt.SpeechToTextEntity):
    """Accepts 16 kHz, 16-bit mono PCM, which the demo's engine rejects."""

    _attr_name = "Companion test"

    def __init__(self) -> None:
        """Start without utterances."""
        self.sentences: dict[bytes, str] = {}

    @property
    def supported_languages(self) -> list[str]:
        return ["en"]

    @property
    def supported_formats(self) -> list[stt.AudioFormats]:
        return [stt.AudioFormats.WAV]

    @property
    def supported_codecs(self) -> list[stt.AudioCodecs]:
        return [stt.AudioCodecs.PCM]

    @property
    def supported_bit_rates(self) -> list[stt.AudioBitRates]:
        return [stt.AudioBitRates.BITRATE_16]

    @property
    def supported_sample_rates(self) -> list[stt.AudioSampleRates]:
        return [stt.AudioSampleRates.SAMPLERATE_16000]

    @property
    def supported_channels(self) -> list[stt.AudioChannels]:
        return [stt.AudioChannels.CHANNEL_MONO]

    async def async_process_audio_stream(
        self, metadata: stt.SpeechMetadata, stream: AsyncIterable[bytes]
    ) -> stt.SpeechResult:
        """Return the sentence whose audio `stream` contains, or an empty text."""
        received = b"".join([chunk async for chunk in stream])
        matches = (text for audio, text in self.sentences.items() if audio in received)
        return stt.SpeechResult(next(matches, ""), stt.SpeechResultState.SUCCESS)


async def add_speech_engine(hass: HomeAssistant) -> SpeechEngine:
    """Add stt.companion_test and the service register_utterance."""
    engine = SpeechEngine()
    await hass.data[stt.DATA_COMPONENT].async_add_entities([engine])

    async def register_utterance(call: ServiceCall) -> None:
        audio = base64.b64decode(call.data["audio_base64"])
        engine.sentences[audio] = call.data["sentence"]

    hass.services.async_register(
        DOMAIN, "register_utterance", register_utterance, UTTERANCE_SCHEMA
    )
    return engine
