"""Draws a name as slanted cursive loops, so that each demo patient has their own signature."""

from math import cos, sin, tau

BASELINE = 110
POINTS_PER_LETTER = 16
SLANT = 0.35
WORD_GAP = 18


def get_letter_size(letter: str) -> tuple[float, float]:
    """Return the loop's width and height. A negative height descends below the baseline."""
    if letter.isupper():
        return 34, 64
    if letter in "bdfhklt":
        return 19, 44
    if letter in "gjpqyz":
        return 18, -30
    return 14 + ord(letter) % 5, 10 + ord(letter) % 9


def build_signature_path(name: str) -> str:
    commands = []
    left = float(WORD_GAP)
    for word in name.split():
        points = []
        for letter in word:
            width, height = get_letter_size(letter)
            for step in range(POINTS_PER_LETTER):
                progress = step / POINTS_PER_LETTER
                rise = height * (1 - cos(tau * progress)) / 2
                x = left + width * progress + abs(height) / 5 * sin(tau * progress) + SLANT * rise
                points.append(f"{x:.1f} {BASELINE - rise - x / 20:.1f}")
            left += width
        commands.append("M" + " L".join(points))
        left += WORD_GAP
    return " ".join(commands)
