"""Write the OpenAPI document without starting a server."""

import argparse
import json
from pathlib import Path

from tillbook.main import create_routed_app


def render_openapi() -> str:
    return json.dumps(create_routed_app().openapi(), indent=2) + "\n"


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("output_path", type=Path)
    parser.parse_args().output_path.write_text(render_openapi(), encoding="utf-8", newline="\n")
