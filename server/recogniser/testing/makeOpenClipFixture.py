"""Writes openClip/: a tiny random open_clip model, saved as the hub saves one,
and the tokens, pixels and vectors that open_clip gets from it.

Needs torch, torchvision, open_clip_torch and tokenizers. The tests do not.
"""
import gzip
import json
import tempfile
from pathlib import Path

import torch

# torchvision registers these on import, and a CPU build of torch lacks them.
library = torch.library.Library("torchvision", "DEF")
for operator in ("nms", "qnms"):
    library.define(f"{operator}(Tensor dets, Tensor scores, float iou_threshold) -> Tensor")

import open_clip
from open_clip.tokenizer import SimpleTokenizer, default_bpe
from PIL import Image
from safetensors.torch import save_file
from tokenizers import Regex, Tokenizer, models, normalizers, pre_tokenizers, processors
from torchvision.transforms import Compose

HERE = Path(__file__).parent
OUT = HERE / "openClip"
MERGES = 500
TEXTS = [
    "a photo of Animalia Arthropoda Insecta Coleoptera Coccinellidae Coccinella"
    " septempunctata with common name Seven-spot Ladybird.",
    "a photo of Rathke's  Woodlouse, 14 legs.",
    "Abeille mellifère",
    "wasp " * 100,
]

lines = gzip.open(default_bpe()).read().decode().split("\n")[: MERGES + 1]
with tempfile.NamedTemporaryFile(suffix=".gz") as merges_file:
    merges_file.write(gzip.compress("\n".join(lines).encode()))
    merges_file.flush()
    tokenise = SimpleTokenizer(merges_file.name)

# The pipeline of CLIP's tokenizer.json.
hub = Tokenizer(models.BPE(
    tokenise.encoder, [tuple(line.split()) for line in lines[1:]],
    end_of_word_suffix="</w>", continuing_subword_prefix="",
))
hub.normalizer = normalizers.Sequence(
    [normalizers.NFC(), normalizers.Replace(Regex(r"\s+"), " "), normalizers.Lowercase()])
hub.pre_tokenizer = pre_tokenizers.Sequence([
    pre_tokenizers.Split(
        Regex(r"'s|'t|'re|'ve|'m|'ll|'d|[\p{L}]+|[\p{N}]|[^\s\p{L}\p{N}]+"), "removed", invert=True),
    pre_tokenizers.ByteLevel(add_prefix_space=False),
])
hub.add_special_tokens(["<start_of_text>", "<end_of_text>"])
hub.post_processor = processors.RobertaProcessing(
    ("<end_of_text>", tokenise.eot_token_id), ("<start_of_text>", tokenise.sot_token_id),
    trim_offsets=False, add_prefix_space=False)
hub.save(str(OUT / "tokenizer.json"), pretty=False)

torch.manual_seed(1)
torch.set_grad_enabled(False)
model = open_clip.CLIP(
    16,
    dict(image_size=56, patch_size=14, width=48, head_width=16, layers=2),
    dict(vocab_size=tokenise.vocab_size, width=32, heads=2, layers=2),
).eval()
# Fresh biases are 0 and fresh norms 1, which would hide one being left out.
for parameter in model.parameters():
    parameter += 0.05 * torch.randn_like(parameter)
save_file(model.state_dict(), OUT / "open_clip_model.safetensors")

transform = open_clip.image_transform(56, is_train=False, resize_mode="squash")
photo = Image.open(HERE.parents[2] / "samples/ladybird.jpg")
(OUT / "pixels.rgb").write_bytes(Compose(transform.transforms[:1])(photo).tobytes())
tokens = tokenise(TEXTS)
(OUT / "expected.json").write_text(json.dumps({
    "texts": TEXTS,
    "tokens": [row[: row.argmax() + 1].tolist() for row in tokens],
    "textVectors": model.encode_text(tokens, normalize=True).tolist(),
    "photoVector": model.encode_image(transform(photo)[None], normalize=True)[0].tolist(),
}))
