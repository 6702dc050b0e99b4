import gc
import os

import uvicorn
from fastapi import FastAPI

# A client sends one frame, which holds its access token.
MAX_SOCKET_FRAME_BYTES = 4096
SHUTDOWN_TIMEOUT_SECONDS = 10
# Longer than a proxy or a client keeps an idle connection, so that neither sends a request on one
# that the server has just closed. A device can be idle for seconds while it stores a pulled page.
KEEP_ALIVE_TIMEOUT_SECONDS = 620
# With the default of 700, garbage collection takes a quarter of the time of a push.
GC_ALLOCATION_THRESHOLD = 10_000


def serve_app(app: FastAPI) -> None:
    """Listen on HOST and PORT, which default to 127.0.0.1 and 8000."""
    # Imported modules live as long as the process, so collections need not scan them.
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    uvicorn.run(
        app,
        host=os.environ.get("HOST", "127.0.0.1"),
        port=int(os.environ.get("PORT", "8000")),
        ws_max_size=MAX_SOCKET_FRAME_BYTES,
        timeout_keep_alive=KEEP_ALIVE_TIMEOUT_SECONDS,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
        # Uvicorn's access log holds client addresses and full URLs.
        access_log=False,
        log_config=None,
    )
