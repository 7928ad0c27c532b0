from enum import StrEnum


class Role(StrEnum):
    PACKER = "packer"
    SUPERVISOR = "supervisor"


class Language(StrEnum):
    ENGLISH = "en"
    VIETNAMESE = "vi"
    THAI = "th"
    INDONESIAN = "id"
    MALAY = "ms"
    FILIPINO = "fil"
    BURMESE = "my"
    CHINESE = "zh"
