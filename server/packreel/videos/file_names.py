import re

from packreel.accounts.calendar import get_account_time_zone
from packreel.scans.schemas import ScanEvent

# Reserved on Windows, Android or iOS, or special in the `file:` URL of a phone's download.
UNSAFE_CHARACTERS = re.compile(r'[\\/:*?"<>|#%]|^\.')
# File systems allow 255 bytes, and the time and suffix need some of them.
MAX_CODE_BYTES = 192


def build_file_stem(scan: ScanEvent) -> str:
    """Return the code and the local time of the scan, such as `SPXVN04_2027-01-11_1000`."""
    code = UNSAFE_CHARACTERS.sub("_", scan.code).encode()[:MAX_CODE_BYTES].decode(errors="ignore")
    scanned_at = scan.created_at.astimezone(get_account_time_zone(scan.account_id))
    return f"{code}_{scanned_at:%Y-%m-%d_%H%M}"
