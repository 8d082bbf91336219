"""The reliability checks. FULL_SIZE=1 runs them at full size."""

import os

IS_FULL_SIZE = os.environ.get("FULL_SIZE") == "1"
