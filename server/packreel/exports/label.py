"""The band with the code and command type that is added above the picture.

It is an ASS subtitle file: unlike drawtext, libass shapes Thai and Burmese and falls back between
fonts, and no user text becomes part of the filter graph.
"""

from zoneinfo import ZoneInfo

from packreel.accounts.enums import Language
from packreel.i18n import translate
from packreel.scans.schemas import ScanEvent

# The script's coordinates, which libass scales to the video's width.
SCRIPT_WIDTH = 1280
BAND_HEIGHT = 88
MARGIN = 20
MAX_CODE_FONT_SIZE = 46
# A font size is the line height, which in Noto Sans is 1.36 em. No glyph is much wider than 1 em.
FONT_SIZE_PER_EM = 1.36
WORD_JOINER = "\u2060"

SCRIPT_TEMPLATE = """\
[Script Info]
ScriptType: v4.00+
PlayResX: {width}
PlayResY: {height}
WrapStyle: 2

[V4+ Styles]
Format: Name, Fontname, Fontsize, PrimaryColour, Bold, Outline, Alignment, Encoding
Style: Code, Noto Sans, {code_font_size}, &H003FD2FF, -1, 0, 4, -1
Style: Detail, Noto Sans, 32, &H00FFFFFF, 0, 0, 4, -1

[Events]
Format: Start, End, Style, Text
Dialogue: 0:00:00.00, 24:00:00.00, Code, {{\\pos({margin},26)}}{code}
Dialogue: 0:00:00.00, 24:00:00.00, Detail, {{\\pos({margin},65)}}{detail}
"""


def escape_text(text: str) -> str:
    r"""ASS has no escape for a backslash, so a word joiner keeps it from starting `\N` or `\h`."""
    return text.replace("\\", "\\" + WORD_JOINER).replace("{", "\\{").replace("}", "\\}")


def get_band_height(video_width: int) -> int:
    """Return an even number of pixels, as H.264 requires."""
    return 2 * round(video_width * BAND_HEIGHT / SCRIPT_WIDTH / 2)


def build_label_script(
    scan: ScanEvent, language: Language, time_zone: ZoneInfo, aspect_ratio: float
) -> str:
    """`aspect_ratio` is the picture's width over its height, without the band."""
    command_type = translate(language, f"domain:commandTypes.{scan.command_type}")
    scanned_at = scan.created_at.astimezone(time_zone).isoformat(" ", "seconds")
    fitting_font_size = (SCRIPT_WIDTH - 2 * MARGIN) * FONT_SIZE_PER_EM / len(scan.code)
    return SCRIPT_TEMPLATE.format(
        width=SCRIPT_WIDTH,
        height=round(SCRIPT_WIDTH / aspect_ratio) + BAND_HEIGHT,
        margin=MARGIN,
        code_font_size=int(min(fitting_font_size, MAX_CODE_FONT_SIZE)),
        code=escape_text(scan.code),
        detail=escape_text(f"{command_type} · {scanned_at[:19]} {scanned_at[19:]}"),
    )
