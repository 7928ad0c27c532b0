"""Makes and inspects video files with ffmpeg."""

import json
import subprocess
from tempfile import NamedTemporaryFile


def encode_video(source_filter, *options):
    """Return an H.264 MP4 file of a lavfi source, with a key frame each second."""
    with NamedTemporaryFile(suffix=".mp4") as file:
        encoding = ["-c:v", "libx264", "-preset", "ultrafast", "-pix_fmt", "yuv420p", "-g", "15"]
        source = ["-f", "lavfi", "-i", source_filter]
        command = ["ffmpeg", "-v", "error", "-y", *source, *encoding, *options, file.name]
        subprocess.run(command, check=True)
        return file.read()


def run_on_content(content, build_command):
    with NamedTemporaryFile() as file:
        file.write(content)
        file.flush()
        return subprocess.run(build_command(file.name), check=True, capture_output=True).stdout


def probe_content(content):
    """Return the codec, size, duration and frame count that ffprobe finds."""
    entries = "stream=codec_name,width,height,duration,nb_frames"
    output = run_on_content(
        content, lambda path: ["ffprobe", "-show_entries", entries, "-of", "json", path]
    )
    [stream] = json.loads(output)["streams"]
    return stream


def read_gray_pixels(content, crop):
    """Return the first frame's luma inside `crop`, which is `width:height:x:y`."""
    output = ["-frames:v", "1", "-vf", f"format=gray,crop={crop}", "-f", "rawvideo", "-"]
    return run_on_content(content, lambda path: ["ffmpeg", "-i", path, *output])
