"""openai/whisper-small set to Hebrew, in 8-bit form, with its transcripts cached by audio content."""

import hashlib
import os
import re
from pathlib import Path

import ctranslate2
import numpy as np
from transformers import WhisperFeatureExtractor, WhisperTokenizer

from course import CACHE_FOLDER, decode

MODEL = os.environ.get("WHISPER_DIR", "openai/whisper-small")
WHISPER_RATE = 16_000
FULL_WINDOW_SECONDS = 30
QUICK_WINDOW_SECONDS = 8
FRAMES_PER_SECOND = 100


def _prompt(language: str) -> list[str]:
    return ["<|startoftranscript|>", f"<|{language}|>", "<|transcribe|>"]


def _normalised(samples: np.ndarray) -> np.ndarray:
    """Gives every source the same peak and lead-in, so that neither favours one."""
    return np.concatenate([np.zeros(WHISPER_RATE // 10, np.float32), 0.6 * samples / np.abs(samples).max()])


class Recogniser:
    def __init__(self, window_seconds: int, threads: int) -> None:
        converted = CACHE_FOLDER / "whisper-small-int8"
        if not converted.exists():
            ctranslate2.converters.TransformersConverter(MODEL).convert(str(converted), quantization="int8")
        self._model = ctranslate2.models.Whisper(str(converted), compute_type="int8", intra_threads=threads)
        self._extractor = WhisperFeatureExtractor.from_pretrained(MODEL)
        self._tokenizer = WhisperTokenizer.from_pretrained(MODEL, clean_up_tokenization_spaces=False)
        self._window_seconds = window_seconds
        self._cache = CACHE_FOLDER / f"transcripts-{window_seconds}s"
        self._cache.mkdir(parents=True, exist_ok=True)
        # Left free, Whisper writes "love" for vav and "3" for shalosh, even for the person.
        self._non_hebrew_tokens = [
            token
            for token in range(self._tokenizer.eos_token_id)
            if re.search(r"[^א-ת\s.,!?\ufffd]", self._tokenizer.decode([token]))
        ]

    def transcribe(self, path: Path) -> str:
        cached = self._cache / hashlib.sha256(path.read_bytes()).hexdigest()
        if not cached.exists():
            cached.write_text(self._run(path), encoding="utf-8")
        return cached.read_text(encoding="utf-8")

    def likelihoods(self, path: Path, texts: list[tuple[str, str]]) -> list[float]:
        """The log probability that the sound says each (language, text)."""
        heard = self._model.encode(self._window(path))
        frames = self._window_seconds * FRAMES_PER_SECOND
        scores = []
        for language, text in texts:
            prompt = self._tokenizer.convert_tokens_to_ids(_prompt(language))
            tokens = self._tokenizer.encode(f" {text}.", add_special_tokens=False)
            [result] = self._model.align(heard, prompt, [tokens], frames)
            scores.append(float(np.log(result.text_token_probs).sum()))
        return scores

    def _window(self, path: Path) -> ctranslate2.StorageView:
        samples = _normalised(decode(path, WHISPER_RATE))
        features = np.array(self._extractor(samples, sampling_rate=WHISPER_RATE).input_features, np.float32)
        window = np.ascontiguousarray(features[:, :, : self._window_seconds * FRAMES_PER_SECOND])
        return ctranslate2.StorageView.from_array(window)

    def _run(self, path: Path) -> str:
        [result] = self._model.generate(
            self._window(path),
            [[*_prompt("he"), "<|notimestamps|>"]],
            beam_size=1,
            max_length=36,
            suppress_tokens=[-1, *self._non_hebrew_tokens],
        )
        return self._tokenizer.decode(result.sequences_ids[0], skip_special_tokens=True).strip()
