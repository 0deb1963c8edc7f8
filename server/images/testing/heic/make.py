"""Writes the HEIC files of the tests, since no JavaScript library here can.
They show samples/ladybird.jpg, under its credit and licence.

    pip install pillow-heif && python server/images/testing/heic/make.py
"""
import io
import subprocess
from pathlib import Path

import pillow_heif
from PIL import Image, ImageCms

HERE = Path(__file__).parent
ROOT = HERE.parents[3]
pillow_heif.register_heif_opener()

ladybird = Image.open(ROOT / "samples/ladybird.jpg").convert("RGB")
ladybird.save(HERE / "plain.heic", quality=60)

# As an iPhone saves it: in tiles, lying on its side, in Display P3, with EXIF.
P3_FROM_SHARP = """require('sharp')('samples/ladybird.jpg').withIccProfile('p3')
  .toBuffer().then(jpeg => process.stdout.write(jpeg))"""
tagged = subprocess.check_output(["node", "-e", P3_FROM_SHARP], cwd=ROOT)
p3 = Image.open(io.BytesIO(tagged)).info["icc_profile"]
wide = ImageCms.profileToProfile(
    ladybird, ImageCms.createProfile("sRGB"), io.BytesIO(p3)
)
exif = Image.Exif()
exif[0x0112] = 6
exif[0x013B] = "SECRET"
exif.get_ifd(0x8769).update({0x9003: "2026:04:10 18:25:00", 0x9011: "-05:00"})
pillow_heif.options.GRID_TILE_SIZE = 256
wide.transpose(Image.Transpose.ROTATE_90).save(
    HERE / "iphone.heic", quality=60, exif=exif.tobytes(), icc_profile=p3
)
