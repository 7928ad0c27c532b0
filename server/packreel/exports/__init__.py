"""Files that a job derives from a video or from a list of scans."""
